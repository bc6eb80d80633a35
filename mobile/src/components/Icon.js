import { useColors } from "../theme";

// In a browser, long text beside an SVG would squeeze it.
const RIGID = { flexShrink: 0 };

/** `as` is one icon, imported alone (`lucide-react-native/icons/inbox`): the barrel is 2 MB. */
export const Icon = ({ as: Glyph, size = 20, tone = "text", ...props }) => (
  <Glyph size={size} color={useColors()[tone]} style={RIGID} aria-hidden {...props} />
);
