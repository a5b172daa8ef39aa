// What NativeWind gets for "react-native" in a browser. It asks for the whole package, which Metro
// can't trim, and loads each component that it could give a `className`.
export {
  Appearance,
  AppState,
  FlatList,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  View,
} from "react-native";

const Unstyled = (): null => null;

// To give one of these a `className`, move it to the list above.
export {
  Unstyled as ActivityIndicator,
  Unstyled as Image,
  Unstyled as ImageBackground,
  Unstyled as StatusBar,
  Unstyled as Switch,
  Unstyled as TouchableHighlight,
  Unstyled as TouchableOpacity,
  Unstyled as TouchableWithoutFeedback,
  Unstyled as VirtualizedList,
};
