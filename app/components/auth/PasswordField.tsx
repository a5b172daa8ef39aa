import { useState, type ReactNode } from "react";
import { Pressable } from "react-native";
import { PASSWORD_LENGTH } from "@domain/limits";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Labelled } from "@/components/common/Labelled";
import { TextField, type TextFieldProps } from "@/components/common/TextField";
import { useField } from "@/hooks/use-field";
import { useTranslator } from "@/hooks/use-translator";
import { SUBMITS_ITSELF } from "./FormElement";

interface PasswordFieldProps extends TextFieldProps {
  name: string;
  isNew?: boolean;
  submit: () => void;
}

/** It can be shown, so a new password need not be typed twice. */
export function PasswordField({ name, isNew, submit, ...field }: PasswordFieldProps): ReactNode {
  const t = useTranslator();
  const { value, onChange, attach, problem, disabled } = useField(name);
  const [isShown, setShown] = useState(false);
  return (
    <Labelled
      label={field.label}
      hint={isNew ? t("newPasswordHint", PASSWORD_LENGTH) : undefined}
      problem={problem}
    >
      <Box className="flex-row items-center gap-1">
        <TextField
          ref={attach}
          value={value}
          onChangeText={onChange}
          problem={problem}
          readOnly={disabled}
          secureTextEntry={!isShown}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          autoComplete={isNew ? "new-password" : "current-password"}
          enterKeyHint="go"
          onSubmitEditing={SUBMITS_ITSELF ? undefined : submit}
          className="min-w-0 flex-1"
          {...field}
        />
        {/* On the web, a Tappable would be the form's submit button. */}
        <Pressable
          role="button"
          onPress={() => setShown(!isShown)}
          className="min-h-touch min-w-touch items-center justify-center px-1.5 active:opacity-60"
        >
          <AppText size="label" weight="strong" ink="accent">
            {t(isShown ? "hidePassword" : "showPassword")}
          </AppText>
        </Pressable>
      </Box>
    </Labelled>
  );
}
