import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import IconButton from './IconButton.js';

const BackButton = (props) => {
  const navigation = useNavigation();
  return (
    <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} {...props} />
  );
};

export default BackButton;
