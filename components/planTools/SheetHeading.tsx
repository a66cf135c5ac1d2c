import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stacks";

interface SheetHeadingProps {
  badge?: ReactNode;
  subtitle?: string;
  title: string;
}

export function SheetHeading({ badge, subtitle, title }: SheetHeadingProps): ReactNode {
  return (
    <View aria-live="polite">
      <Row gap="xs" isSpread isWrapping>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {badge}
      </Row>
      {subtitle ? (
        <AppText color="secondaryText" variant="caption">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
