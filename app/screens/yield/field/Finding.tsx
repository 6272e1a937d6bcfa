import type { ReactElement, ReactNode } from "react";
import { Text, View } from "react-native";
import { Card } from "../../../components/Card";
import { Icon, type IconName } from "../../../components/Icon";
import { shared } from "../../../constants/sharedStyles";
import { type Tone, tones } from "../../../constants/theme";

interface Props {
  tone: Tone;
  icon: IconName;
  heading: string;
  text: string;
  /** The records concerned, or what to do about it. */
  children?: ReactNode;
}

export const Finding = ({
  tone,
  icon,
  heading,
  text,
  children,
}: Props): ReactElement => (
  <Card
    style={{
      backgroundColor: tones[tone].tint,
      borderColor: `${tones[tone].solid}55`,
    }}
  >
    <View style={shared.row}>
      <Icon name={icon} color={tones[tone].solid} />
      <Text role="heading" style={[shared.strong, shared.fill]}>
        {heading}
      </Text>
    </View>
    <Text style={shared.detail}>{text}</Text>
    {children}
  </Card>
);
