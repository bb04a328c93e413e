import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** Hides a screen from screen readers while another covers it. Under a sheet it is still drawn. */
const RouteLayout = ({ children }) => (
  <View aria-hidden={!useIsFocused()} collapsable={false} style={styles.layout}>
    {children}
  </View>
);

const styles = StyleSheet.create({ layout: { flex: 1 } });

export default RouteLayout;
