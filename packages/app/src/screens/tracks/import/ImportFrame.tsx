import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../../components/layout";
import { Button, ButtonRow, type ButtonProps } from "../../../components/ui";

/** The page that every phase of an import shares. */
export function ImportFrame({
  actions,
  children,
}: {
  actions: ButtonProps[];
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("tracks.import.title")}
      footer={
        <ButtonRow>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </ButtonRow>
      }
    >
      {children}
    </Screen>
  );
}
