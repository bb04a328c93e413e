import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Navigation from 'lucide-react-native/icons/navigation';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import TrainFront from 'lucide-react-native/icons/train-front';
import TabBar from './TabBar.js';

const Tabs = createBottomTabNavigator();

const TABS = [
  {
    name: 'Nearby',
    icon: Navigation,
    getComponent: () => require('../screens/NearbyScreen.js').default,
  },
  {
    name: 'Metra',
    icon: TrainFront,
    getComponent: () => require('../screens/MetraScreen.js').default,
  },
  {
    name: 'Favorites',
    icon: Star,
    getComponent: () => require('../screens/FavoritesScreen.js').default,
  },
  {
    name: 'Guide',
    icon: BookOpen,
    getComponent: () => require('../screens/GuideScreen.js').default,
  },
  {
    name: 'Settings',
    icon: Settings,
    getComponent: () => require('../screens/SettingsScreen.js').default,
  },
];

const renderTabBar = (props) => <TabBar {...props} />;

const MainTabs = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    {TABS.map(({ name, icon, getComponent }) => (
      <Tabs.Screen key={name} name={name} getComponent={getComponent} options={{ icon }} />
    ))}
  </Tabs.Navigator>
);

export default MainTabs;
