import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import AppText from '../components/common/AppText.js';
import Button from '../components/common/Button.js';
import Card from '../components/common/Card.js';
import Footnote from '../components/common/Footnote.js';
import Screen from '../components/common/Screen.js';
import TextField from '../components/common/TextField.js';
import { formatCode } from '../domain/codes.js';
import { typedShareCodeSchema } from '../domain/trip/tripShare.js';
import { fetchShare } from '../store/trip/shareThunks.js';

/** Longer input was pasted. Shorter input is left as typed, so that the cursor stays put. */
const MAX_TYPED_LENGTH = 16;

const NOT_FOUND_MESSAGE =
  'No trip has this code. Check it, or ask for a new one if that trip has ended.';

function describeFailure({ kind, code }) {
  if (kind === 'network') return 'No connection. Try again when you’re back online.';
  if (code === 'too_many_attempts') return 'Too many tries. Wait a few minutes, then try again.';
  return 'Couldn’t check the code. Try again in a moment.';
}

const SharedTripEntryScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [isBusy, setIsBusy] = useState(false);

  function changeInput(text) {
    // A pasted message is replaced by its code, which fits the field.
    const { data: code } = typedShareCodeSchema.safeParse(text);
    setInput(code && text.length > MAX_TYPED_LENGTH ? formatCode(code) : text);
    setErrorMessage(null);
  }

  async function submitCode() {
    const { data: code, error } = typedShareCodeSchema.safeParse(input);
    setErrorMessage(error?.issues[0].message);
    if (error || isBusy) return;
    setIsBusy(true);
    try {
      if (await dispatch(fetchShare(code))) navigation.replace('SharedTrip', { code });
      else setErrorMessage(NOT_FOUND_MESSAGE);
    } catch (requestError) {
      setErrorMessage(describeFailure(requestError));
    }
    setIsBusy(false);
  }

  return (
    <Screen
      title="Follow a shared trip"
      footer={<Button label="Follow trip" isBusy={isBusy} onPress={submitCode} />}
    >
      <Card isPadded>
        <TextField
          label="Trip code"
          icon={Ticket}
          placeholder="ABCD-1234"
          value={input}
          error={errorMessage}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onChangeText={changeInput}
          onSubmitEditing={submitCode}
        />
        <AppText color="secondaryText">
          Type the code that a rider sent you, or paste their link or whole message.
        </AppText>
      </Card>
      <Footnote>
        Following is free. You see their bus or train and its arrival time, until the trip ends.
      </Footnote>
    </Screen>
  );
};

export default SharedTripEntryScreen;
