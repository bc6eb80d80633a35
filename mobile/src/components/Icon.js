import { useColors } from "../theme";

/** `as` is one icon, imported alone (`lucide-react-native/icons/inbox`): the barrel is 2 MB. */
export const Icon = ({ as: Glyph, size = 20, tone = "text", ...props }) => (
  <Glyph size={size} color={useColors()[tone]} aria-hidden {...props} />
);
