import { parseAlertText, type WeatherAlert } from "@slipface/shared/weather";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice, Section, Sheet, Text } from "../../components/ui";
import type { Tone } from "../../theme/colors";

function BulletinText({ text }: { text: string }): ReactNode {
  return parseAlertText(text).map((paragraph, paragraphIndex) => {
    const body = (
      <Text key={paragraphIndex} selectable>
        {paragraph.text}
      </Text>
    );
    if (paragraph.heading === null) return body;
    return (
      <Section key={paragraphIndex} title={paragraph.heading}>
        {body}
      </Section>
    );
  });
}

interface AlertSheetProps {
  alert: WeatherAlert;
  period: string;
  tone: Tone;
  onClose: () => void;
}

export function AlertSheet({ alert, period, tone, onClose }: AlertSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={alert.event} onClose={onClose}>
      <Notice title={period} message={alert.headline} tone={tone} />
      <BulletinText text={alert.description} />
      {alert.instruction ? (
        <Section title={t("weather.alerts.instruction")}>
          <BulletinText text={alert.instruction} />
        </Section>
      ) : null}
    </Sheet>
  );
}
