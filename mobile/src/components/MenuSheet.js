import { Card, Row } from "./Card";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";

/** A sheet of `choices`, each a Row's props with an `icon`, that closes when one is chosen. */
export const MenuSheet = ({ choices, children, ...sheet }) => (
  <Sheet {...sheet}>
    <Card>
      {choices.map(({ icon, onPress, ...row }) => (
        <Row
          key={row.title}
          {...row}
          start={<Icon as={icon} tone="accentText" />}
          end={null}
          onPress={() => {
            sheet.onClose();
            onPress();
          }}
        />
      ))}
      {children}
    </Card>
  </Sheet>
);
