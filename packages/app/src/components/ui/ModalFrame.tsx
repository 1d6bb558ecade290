import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useTheme } from "../../providers/ThemeProvider";
import { QueuedModal } from "./QueuedModal";

interface ModalFrameProps {
  /** Called for a press on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrim and keyboard avoidance below a dialog or a sheet. */
export function ModalFrame({ onClose, style, children }: ModalFrameProps): ReactNode {
  const { colors } = useTheme();
  return (
    <QueuedModal>
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        // iOS drops a modal that is presented while another one animates out.
        animationType="none"
        supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
        onRequestClose={onClose}
      >
        <SafeAreaProvider style={{ backgroundColor: colors.scrim }}>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View onAccessibilityEscape={onClose} style={[styles.fill, style]}>
              <Pressable
                aria-hidden
                accessible={false}
                tabIndex={-1}
                onPress={onClose}
                style={StyleSheet.absoluteFill}
              />
              {children}
            </View>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </Modal>
    </QueuedModal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
