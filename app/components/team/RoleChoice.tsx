import type { ReactNode } from "react";
import { MEMBER_ROLES, type MemberRole } from "@domain/vocabulary";
import { Segments } from "@/components/common/Segments";
import { useField } from "@/hooks/use-field";
import { useTranslator } from "@/hooks/use-translator";

export function RoleChoice(): ReactNode {
  const t = useTranslator();
  const { value, onChange } = useField<MemberRole>("role");
  return (
    <Segments
      label={t("role")}
      hint={t(`roleHint_${value}`)}
      options={MEMBER_ROLES}
      value={value}
      onChange={onChange}
      nameOf={(role) => t(`role_${role}`)}
    />
  );
}
