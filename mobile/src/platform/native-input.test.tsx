import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { decimalSchema } from '@sulear/core/records';
import { FormProvider } from 'react-hook-form';
import { Button, NativeModules, Platform } from 'react-native';
import { z } from 'zod';
import '../strings';
import { useSchemaForm } from '../components/form/use-schema-form';
import { MoneyFields, typedMoney } from '../features/money';
import { i18n } from '../i18n';
import { DayPicker } from './DayPicker';
import { pickFile } from './pick-file';
import { shareFile, shareText } from './share-file';

afterEach(() => jest.restoreAllMocks());

const schema = z.object({ money: typedMoney(decimalSchema) });

function AmountForm({ currency, onSave }) {
  const form = useSchemaForm(schema, {
    money: { amount: '', currency, rate: '1', direction: 'inReais', filledRate: '1' },
  });
  return (
    <FormProvider {...form}>
      <MoneyFields label="Amount" />
      <Button title="Save" onPress={form.handleSubmit(({ money }) => onSave(money.amount))} />
    </FormProvider>
  );
}

// The decimal keypad has one separator, that of the phone's region, whatever the app's language.
describe.each(['pt', 'en'])('the decimal keypad, with the app in %s', language => {
  it.each([
    ['12,5', 'BRL', '12.5'],
    ['1234,56', 'USD', '1234.56'],
    [',75', 'BRL', '0.75'],
    ['80,', 'BRL', '80'],
    ['12.50', 'BRL', '12.5'],
    ['15,000', 'CLP', '15000'],
  ])('reads the keys %s in %s as %s', async (keys, currency, amount) => {
    const onSave = jest.fn();
    await i18n.changeLanguage(language);
    await render(<AmountForm currency={currency} onSave={onSave} />);
    const field = screen.getByLabelText('Amount');
    expect(field.props.inputMode).toBe('decimal');
    for (const key of keys) {
      await fireEvent.changeText(field, field.props.value + key);
    }
    await fireEvent.press(screen.getByText(/^Save$/i));
    await waitFor(() => expect(onSave.mock.calls).toEqual([[amount]]), { timeout: 60_000 });
  });
});

it('takes a closed file picker for no file, and no failure', async () => {
  const cancel = Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });
  jest.spyOn(NativeModules.RNDocumentPicker, 'pick').mockRejectedValue(cancel);
  expect(await pickFile()).toBeNull();
});

it('hands the share sheet the file that it wrote, and takes its closing for no failure', async () => {
  const written = (NativeModules.ReactNativeFs.writeFile = jest.fn(async () => {}));
  const open = jest.spyOn(NativeModules.RNShare, 'open');
  await shareFile({ name: 'São João.csv', mimeType: 'text/csv', text: '\ufeffPedágio;12,50 🏕' });

  const [path, base64] = written.mock.lastCall;
  expect(Buffer.from(base64, 'base64').toString()).toBe('\ufeffPedágio;12,50 🏕');
  const [{ url, urls = [url], type }] = open.mock.lastCall;
  expect([urls, type]).toEqual([[encodeURI(`file://${path}`)], 'text/csv']);
});

it('hands it a message as plain text, with no file', async () => {
  const open = jest.spyOn(NativeModules.RNShare, 'open');
  await shareText('Dia 1: Mendoza → Uspallata');
  expect(open).toHaveBeenCalledWith({ message: 'Dia 1: Mendoza → Uspallata', failOnCancel: false });
});

if (Platform.OS === 'android') {
  it('keeps the day when its calendar is cancelled', async () => {
    const open = jest.spyOn(NativeModules.RNCDatePicker, 'open');
    const onChange = jest.fn();
    await render(<DayPicker value={null} onChange={onChange} />);
    await fireEvent.press(screen.getByRole('button'));
    await new Promise(setImmediate);
    expect([open.mock.calls.length, onChange.mock.calls]).toEqual([1, []]);
  });

  it('leaves an open calendar alone while its form redraws', async () => {
    let choose;
    const open = jest.spyOn(NativeModules.RNCDatePicker, 'open');
    open.mockReturnValue(new Promise(resolve => (choose = resolve)));
    const onChange = jest.fn();
    const field = () => <DayPicker value="2027-02-01" onChange={onChange} />;
    await render(field());
    await fireEvent.press(screen.getByRole('button'));
    await screen.rerender(field());

    choose({ action: 'dateSetAction', timestamp: new Date(2027, 2, 9, 12).getTime() });
    await waitFor(() => expect(onChange.mock.calls).toEqual([['2027-03-09']]));
    expect(open).toHaveBeenCalledTimes(1);
  });
}
