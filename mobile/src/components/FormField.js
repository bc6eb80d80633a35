import { useController } from "react-hook-form";
import { View } from "react-native";
import { Input } from "./Input";
import { Text } from "./Text";

export const FieldError = ({ message }) =>
  Boolean(message) && (
    <Text role="alert" variant="small" tone="danger" className="px-1">
      {message}
    </Text>
  );

/** A labelled input bound to react-hook-form, with its error or hint beneath. */
export const FormField = ({ control, name, rules, label, hint, ...input }) => {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  const { error } = fieldState;
  return (
    <View className="gap-1.5">
      <Text variant="small" weight="semibold" tone="soft" className="px-1">
        {label}
      </Text>
      <Input
        ref={ref}
        label={label}
        value={value ?? ""}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={Boolean(error)}
        {...input}
      />
      <FieldError message={error?.message} />
      {!error && Boolean(hint) && (
        <Text variant="caption" tone="muted" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
};
