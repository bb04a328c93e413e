import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RADII, SPACING } from '../../config/theme.js';
import { formatCode, splitCode } from '../../domain/codes.js';
import { useServices } from '../../hooks/useServices.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import { toastShown } from '../../store/appSlice.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Card from '../common/Card.js';
import SectionLabel from '../common/SectionLabel.js';

const RecoveryCodeCard = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { billing, clipboard } = useServices();
  const [code, setCode] = useState(null);

  useEffect(() => {
    billing.getRecoveryCode().then(setCode, () => setCode(null));
  }, [billing]);

  if (!code) return null;
  const groups = splitCode(code);
  // Spaces make a screen reader spell each group instead of pronouncing it.
  const spokenCode = groups.map((group) => [...group].join(' ')).join(', ');

  async function copyCode() {
    await clipboard.copyText(formatCode(code));
    dispatch(toastShown({ message: 'Recovery code copied' }));
  }

  return (
    <>
      <SectionLabel>Your recovery code</SectionLabel>
      <Card isPadded>
        <View
          accessible
          role="img"
          aria-label={`Recovery code ${spokenCode}`}
          style={styles.groups}
        >
          {groups.map((group, index) => (
            <AppText key={index} variant="heading" weight="bold" style={styles.group}>
              {group}
            </AppText>
          ))}
        </View>
        <AppText variant="label" weight="regular" color="secondaryText">
          There’s no account, so this code brings Premium to another phone. Save it somewhere
          private.
        </AppText>
        <Button isCompact variant="secondary" icon={Copy} label="Copy code" onPress={copyCode} />
      </Card>
    </>
  );
};

const useStyles = createUseStyles(({ colors, isLargeText }) => ({
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.lg,
    borderRadius: RADII.chip,
    backgroundColor: colors.muted,
  },
  group: { flexBasis: isLargeText ? '50%' : 'auto', textAlign: 'center' },
}));

export default RecoveryCodeCard;
