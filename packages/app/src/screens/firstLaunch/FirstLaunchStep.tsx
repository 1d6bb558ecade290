import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import dunePicture from "../../../assets/first-launch.jpg";
import appMark from "../../../assets/splash-icon.png";
import { PanelScreen } from "../../components/layout";
import { Icon, Text, type IconName } from "../../components/ui";
import { ThemeProvider, useTheme } from "../../providers/ThemeProvider";
import { RADIUS, SPACING } from "../../theme/tokens";

interface FirstLaunchStepProps {
  title: string;
  points: { icon: IconName; text: string }[];
  footnote?: string;
  /** The step's buttons. */
  children: ReactNode;
}

function BrandPicture(): ReactNode {
  const { t } = useTranslation();
  return (
    // The picture is the same in both themes, and so is the text on it.
    <ThemeProvider isDark fontScale={1}>
      <StatusBar style="light" />
      <Image
        source={dunePicture}
        alt=""
        contentFit="cover"
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
      <SafeAreaView edges={["top"]} style={styles.brand}>
        <Image source={appMark} alt="" style={styles.mark} />
        <View style={styles.brandText}>
          <Text variant="title" style={styles.legible}>
            {t("common.appName")}
          </Text>
          <Text variant="captionStrong" style={styles.legible}>
            {t("firstLaunch.tagline")}
          </Text>
        </View>
      </SafeAreaView>
    </ThemeProvider>
  );
}

export function FirstLaunchStep({
  title,
  points,
  footnote,
  children,
}: FirstLaunchStepProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PanelScreen hasBackButton={false} media={<BrandPicture />} footer={children}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {points.map(({ icon, text }) => (
        <View key={icon} style={styles.point}>
          <View style={[styles.pointIcon, { backgroundColor: colors.primaryTint }]}>
            <Icon name={icon} color="onPrimaryTint" />
          </View>
          <Text style={styles.pointText}>{text}</Text>
        </View>
      ))}
      {footnote !== undefined && (
        <Text variant="caption" color="mutedText">
          {footnote}
        </Text>
      )}
    </PanelScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
  brandText: { flex: 1 },
  mark: { width: 60, height: 60 },
  legible: { color: "#ffffff" },
  point: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  pointIcon: { padding: SPACING.sm, borderRadius: RADIUS.small },
  pointText: { flex: 1 },
});
