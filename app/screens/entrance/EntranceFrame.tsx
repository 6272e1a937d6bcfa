import type { ReactElement, ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Mark } from "../../components/Mark";
import { shared } from "../../constants/sharedStyles";
import { palette } from "../../constants/theme";

/** The frame of every screen that comes before the farm. */
export const EntranceFrame = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => (
  <SafeAreaView style={styles.ground}>
    <KeyboardAvoidingView behavior="padding" style={shared.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[shared.page, styles.middle]}
      >
        <View style={styles.brand}>
          <Mark size={72} />
          <Text style={shared.display}>Fencerow</Text>
          <Text style={[shared.detail, shared.centred]}>
            Fields, machines and harvest, with or without signal
          </Text>
        </View>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.ground },
  middle: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    justifyContent: "center",
  },
  brand: { paddingVertical: 14, gap: 6, alignItems: "center" },
});
