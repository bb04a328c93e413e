import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme.js';
import IconButton from '../common/IconButton.js';
import MapCanvas from './MapCanvas.js';

/** A MapCanvas whose camera follows its frame until the rider moves the map, and again on request. */
const FollowingMap = ({ buttonTop = SPACING.sm, ...canvasProps }) => {
  const [isFollowing, setIsFollowing] = useState(true);

  return (
    <MapCanvas
      {...canvasProps}
      isInteractive
      isCameraPaused={!isFollowing}
      onGesture={() => setIsFollowing(false)}
      controls={
        <IconButton
          icon={isFollowing ? LocateFixed : Locate}
          color={isFollowing ? 'text' : 'primary'}
          variant="floating"
          label="Recenter map"
          onPress={() => setIsFollowing(true)}
          style={[styles.button, { top: buttonTop }]}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SPACING.lg },
});

export default FollowingMap;
