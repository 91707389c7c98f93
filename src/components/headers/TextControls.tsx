import Copy from 'lucide-react-native/icons/copy';

import { Button, SegmentedControl, Text, useToast } from '@/components';
import { FailureNotice, type OpenedFile, storedApi } from '@/src/components/shared';
import type { EncodingChoice } from '@/src/libs/db';
import { ENCODING_NAMES, type TextEncoding } from '@/src/libs/segy';
import { optionsOf } from '@/src/utils/optionsOf';

import { useTextPage } from './useTextPage';

const { useSetEncodingMutation, useCopyTextMutation } = storedApi.injectEndpoints({
  endpoints: (build) => ({
    setEncoding: build.mutation<null, { id: string; choice: EncodingChoice }>({
      query: ({ id, choice }) => ({
        run: ({ library }) => library.setTextEncoding(id, choice),
        failure: 'The encoding was not saved',
      }),
      invalidatesTags: ['Files'],
    }),
    copyText: build.mutation<null, string>({
      query: (text) => ({
        run: ({ platform }) => platform.copyText(text),
        failure: 'The text was not copied',
      }),
    }),
  }),
});

const ENCODINGS = optionsOf(ENCODING_NAMES);

export function TextControls({ file, page }: { file: OpenedFile; page: number }) {
  const toast = useToast();
  const { text } = useTextPage(file, page);
  const [setEncoding, saving] = useSetEncodingMutation();
  const [copyText, copying] = useCopyTextMutation();

  // Going back to what was detected returns to detection, since other pages may be in the other encoding.
  const choose = (encoding: TextEncoding): unknown =>
    setEncoding({ id: file.record.id, choice: encoding === text?.detected ? 'automatic' : encoding });
  const copy = async (): Promise<void> => {
    const { error } = await copyText(text!.plain);
    if (!error) toast('Copied');
  };

  return (
    <>
      <FailureNotice error={saving.error ?? copying.error} />
      {text?.doubt && (
        <Text variant="caption" color="warn">
          {text.doubt}
        </Text>
      )}
      <SegmentedControl
        hideLabel
        label="Encoding"
        options={ENCODINGS}
        value={text?.encoding ?? file.segy.layout.textEncoding}
        onChange={choose}
      />
      <Button variant="secondary" icon={Copy} label="Copy" disabled={!text} onPress={copy} />
    </>
  );
}
