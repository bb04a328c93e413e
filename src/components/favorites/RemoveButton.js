import Trash2 from 'lucide-react-native/icons/trash-2';
import IconButton from '../common/IconButton.js';

const RemoveButton = ({ name, onPress }) => (
  <IconButton
    icon={Trash2}
    variant="plain"
    color="tooLate"
    label={`Remove ${name}`}
    onPress={onPress}
  />
);

export default RemoveButton;
