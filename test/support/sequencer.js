const Sequencer = require("@jest/test-sequencer").default;

const projectOf = ({ context }) => context.config.displayName.name;

/** Each preset first compiles React Native for a minute. One worker does that for each, while the rest run the rules. */
module.exports = class extends Sequencer {
  sort(tests) {
    const longestFirst = super.sort(tests);
    const screens = longestFirst.filter(({ path }) => path.includes("screens"));
    const openers = ["ios", "android"].flatMap(
      (name) => screens.find((test) => projectOf(test) === name) ?? [],
    );
    const rules = longestFirst.filter((test) => projectOf(test) === "rules");
    return [...new Set([...openers, ...rules, ...longestFirst])];
  }
};
