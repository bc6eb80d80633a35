import { Text as NativeText } from "react-native";

const VARIANTS = {
  hero: "text-[28px] leading-[34px]",
  title: "text-[20px] leading-[26px]",
  message: "text-[16px] leading-[22px]",
  body: "text-[15px] leading-[20px]",
  small: "text-[13px] leading-[18px]",
  caption: "text-[12px] leading-[16px]",
};

const WEIGHTS = {
  regular: "font-normal",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

const TONES = {
  text: "text-text",
  soft: "text-soft",
  muted: "text-muted",
  accentText: "text-accentText",
  accent: "text-accent",
  onAccent: "text-onAccent",
  onToast: "text-onToast",
  good: "text-good",
  warning: "text-warning",
  danger: "text-danger",
};

/** Size, weight and colour are props, because two classes for one property do not merge. */
export const Text = ({ variant = "body", tone = "text", weight, className = "", ...props }) => {
  const isHeading = variant === "title" || variant === "hero";
  const look = `${VARIANTS[variant]} ${WEIGHTS[weight ?? (isHeading ? "bold" : "regular")]} ${TONES[tone]}`;
  return (
    // Without min-w-0, a browser lets one long word push a row past the screen's edge.
    <NativeText
      role={isHeading ? "heading" : undefined}
      className={`min-w-0 ${look} ${className}`}
      {...props}
    />
  );
};
