import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import dunePicture from "../../../assets/first-launch.jpg";
import appMark from "../../../assets/splash-icon.png";
import { PanelScreen, TopOverlay } from "../../components/layout";
import { Text } from "../../components/ui";
import { ThemeProvider } from "../../providers/ThemeProvider";
import { SPACING } from "../../theme/tokens";

function BrandPicture(): ReactNode {
  const { t } = useTranslation();
  return (
    // The picture's sky is dark in both themes.
    <ThemeProvider isDark fontScale={1}>
      <StatusBar style="light" />
      <Image
        source={dunePicture}
        alt=""
        contentFit="cover"
        contentPosition={{ top: "20%", left: "50%" }}
        style={StyleSheet.absoluteFill}
      />
      <TopOverlay style={styles.brand}>
        <Image source={appMark} alt="" style={styles.mark} />
        <View style={styles.brandText}>
          <Text variant="title">{t("common.appName")}</Text>
          <Text variant="captionStrong">{t("firstLaunch.tagline")}</Text>
        </View>
      </TopOverlay>
    </ThemeProvider>
  );
}

export function FirstLaunchStep({
  title,
  buttons,
  children,
}: {
  title: string;
  buttons: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <PanelScreen hasBackButton={false} media={<BrandPicture />} footer={buttons}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </PanelScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
  brandText: { flex: 1 },
  mark: { width: 60, height: 60 },
});
