import type { ReactNode } from "react";
import { Card, Section, Text } from "../../components/ui";

interface ForecastCardProps {
  title: string;
  legend: string;
  children: ReactNode;
}

export function ForecastCard({ title, legend, children }: ForecastCardProps): ReactNode {
  return (
    <Card>
      <Section
        title={title}
        trailing={
          <Text variant="caption" color="mutedText">
            {legend}
          </Text>
        }
      >
        {children}
      </Section>
    </Card>
  );
}
