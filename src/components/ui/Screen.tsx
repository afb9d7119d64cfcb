import { createContext, type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "@/hooks/navigation";
import { useFieldInView } from "@/hooks/useFieldInView";
import { useFootClear } from "@/hooks/useFootClear";
import { useIsNarrow } from "@/hooks/useWidth";
import { TAB_BAR_PT } from "@/theme/tokens";

import { RoundButton } from "./Button";
import { ErrorsInView } from "./ErrorsInView";
import { ChevronLeftIcon } from "./icons";
import { Text } from "./Text";

/** Drawn at the top of every screen. */
export const ScreenNotice = createContext<ReactNode>(null);

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has no back button, and the tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  actions?: ReactNode;
  /** Fixed at the bottom, under the thumb and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, subtitle, isTab = false, actions, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const onFooterLayout = useFootClear(isTab ? TAB_BAR_PT : 0);
  const isNarrow = useIsNarrow();
  const notice = useContext(ScreenNotice);
  return (
    <View className="flex-1 bg-canvas" style={{ paddingBottom: isTab ? 0 : insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
        {notice}
        <View className="min-h-16 flex-row items-center gap-1 px-3.5 py-2">
          {!isTab && <RoundButton label="Back" icon={ChevronLeftIcon} onPress={goBack} />}
          <View className="flex-1 px-1">
            <Text
              variant={isTab ? "title" : isNarrow ? "subheading" : "heading"}
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={isNarrow ? 1 : 1.2}
            >
              {title}
            </Text>
            {subtitle && (
              <Text variant="small" tone="soft" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
        <View className="flex-1">{children}</View>
        {footer && (
          <View onLayout={onFooterLayout} className="gap-2 border-t border-divider px-4 py-2.5">
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

export const CONTENT = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 };

interface ScrollProps {
  gap?: number;
  /** A form's tries to save. */
  attempts?: number;
  children: ReactNode;
}

export function Scroll({ gap = 12, attempts = 0, children }: ScrollProps) {
  const { scroller, content, ...handlers } = useFieldInView<ScrollView>();
  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" scrollEventThrottle={100} {...handlers}>
      <View ref={content} collapsable={false} style={[CONTENT, { gap }]}>
        <ErrorsInView attempts={attempts} scroller={scroller} content={content}>
          {children}
        </ErrorsInView>
      </View>
    </ScrollView>
  );
}
