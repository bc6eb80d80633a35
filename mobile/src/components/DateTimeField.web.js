import { format } from "date-fns/format";
import { useTheme } from "../theme";

const INPUTS = {
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm", prefix: "" },
  time: { type: "time", pattern: "HH:mm", prefix: "yyyy-MM-dd'T'" },
};

/** The browser's own picker: the phone's draws nothing on the web. */
export const DateTimeField = ({ label, value, onChange, mode = "datetime" }) => {
  const { scheme, colors } = useTheme();
  const { type, pattern, prefix } = INPUTS[mode];
  const choose = ({ target }) => {
    const date = new Date((prefix && format(value, prefix)) + target.value);
    if (!Number.isNaN(date.getTime())) onChange(date);
  };
  return (
    <input
      type={type}
      aria-label={label}
      value={format(value, pattern)}
      onChange={choose}
      style={{
        boxSizing: "border-box",
        minHeight: 48,
        minWidth: 0,
        padding: "0 14px",
        font: "16px system-ui, sans-serif",
        colorScheme: scheme,
        color: colors.text,
        background: colors.surface,
        border: `1px solid ${colors.border}`,
        borderRadius: 16,
      }}
    />
  );
};
