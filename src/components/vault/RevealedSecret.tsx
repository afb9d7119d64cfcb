import { AtkinsonHyperlegibleMono_600SemiBold as CodeFont } from "@expo-google-fonts/atkinson-hyperlegible-mono/600SemiBold";
import { useFonts } from "expo-font";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

/** As many as fit on one line of the narrowest phone at the largest size. */
const SHORT_CODE_LENGTH = 9;

/** For reading at arm's length: never cut off, and in a typeface where 0 and O, or 1, l and I, differ. */
export function RevealedSecret({ secret }: { secret: string }) {
  const [hasFont] = useFonts({ CodeFont });
  return (
    <Card>
      <Text
        variant={secret.length <= SHORT_CODE_LENGTH ? "hero" : "title"}
        maxFontSizeMultiplier={1.3}
        className="text-center"
        // With any other weight Android looks for a bold file, and falls back to its own typeface.
        style={hasFont && { fontFamily: "CodeFont", fontWeight: "normal", letterSpacing: 0 }}
      >
        {secret}
      </Text>
    </Card>
  );
}
