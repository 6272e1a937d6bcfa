import type { Role } from "@fencerow/core/records/member";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../../components/Icon";
import { palette } from "../../constants/theme";

const ICONS: Record<Role, IconName> = {
  manager: "account-star-outline",
  operator: "tractor",
  scout: "binoculars",
};

export const RoleBadge = ({ role }: { role: Role }): ReactElement => (
  <View style={styles.disc}>
    <Icon name={ICONS[role]} color={palette.primary} />
  </View>
);

const styles = StyleSheet.create({
  disc: { padding: 10, borderRadius: 22, backgroundColor: palette.primaryTint },
});
