import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/common/AppText.js';
import Button from '../components/common/Button.js';
import Screen from '../components/common/Screen.js';
import TextField from '../components/common/TextField.js';
import { BILLING_MESSAGES } from '../config/premium.js';
import { typedRecoveryCodeSchema } from '../domain/premium/recoveryCode.js';
import { useBillingAction } from '../hooks/premium/useBillingAction.js';
import { restorePremium } from '../store/premium/billingThunks.js';
import { recoveryCodeTyped, selectTypedCode } from '../store/premium/restoreFormSlice.js';

const RecoveryCodeEntryScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const typedCode = useSelector(selectTypedCode);
  const { isBusy, runAction } = useBillingAction();
  const [error, setError] = useState(null);

  function changeCode(text) {
    dispatch(recoveryCodeTyped(text));
    setError(null);
  }

  async function submitCode() {
    const { data: code, error: formatError } = typedRecoveryCodeSchema.safeParse(typedCode);
    setError(formatError?.issues[0].message);
    if (formatError || isBusy) return;

    const failure = BILLING_MESSAGES[await runAction(restorePremium(code))];
    if (failure) setError(`${failure.title} ${failure.message}`);
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title="Restore Premium"
      footer={<Button label="Restore" isBusy={isBusy} onPress={submitCode} />}
    >
      <TextField
        label="Recovery code"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        value={typedCode}
        error={error}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
      />
      <AppText variant="label" weight="regular" color="secondaryText">
        On a phone that has Premium, open Settings, then Premium, to see your code. Capitals, spaces
        and dashes don’t matter.
      </AppText>
    </Screen>
  );
};

export default RecoveryCodeEntryScreen;
