import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_MAIL_ATTACHMENT_BYTES } from '../../config/limits';
import { useServices } from '../../context/ServicesContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import type { ControllerProps } from '../../hooks/useRecordingController';
import { translateError } from '../../lib/errors';
import { formatBytes } from '../../lib/formatBytes';
import { measureBookFormats, type BookFormat } from '../../services/books/exportBook';
import { Banner } from '../Banner';
import { ActionRow, RowGroup } from '../Rows';
import { Sheet } from '../Sheet';

const FORMATS = [
  { format: 'zip', icon: 'archive-outline', testID: 'share-zip' },
  { format: 'directory', icon: 'folder-outline', testID: 'share-folder' },
  { format: 'epub', icon: 'book-outline', testID: 'share-epub' },
  { format: 'mp3', icon: 'musical-notes-outline', testID: 'share-mp3' },
] as const;

export function ShareSheet({
  controller: { project, closeSheet },
  onShare,
}: ControllerProps & { readonly onShare: (format: BookFormat) => void }): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices().device;
  const { value: sizes, error } = useAsyncValue(
    useCallback(() => measureBookFormats(files, project), [files, project]),
  );
  return (
    <Sheet title={t('share.title')} testID="share" onClose={closeSheet}>
      {error ? (
        <Banner tone="error" testID="share-error" message={translateError(error, t).message} />
      ) : (
        <RowGroup>
          {FORMATS.map(({ format, icon, testID }) => {
            const isTooLargeForMail =
              format !== 'directory' && (sizes?.[format] ?? 0) > MAX_MAIL_ATTACHMENT_BYTES;
            const help = t(`share.${format}_help`);
            return (
              <ActionRow
                key={format}
                icon={icon}
                label={t(`share.${format}`)}
                description={isTooLargeForMail ? `${help}\n${t('share.too_large_for_mail')}` : help}
                value={sizes && formatBytes(sizes[format])}
                testID={testID}
                onPress={() => onShare(format)}
              />
            );
          })}
        </RowGroup>
      )}
    </Sheet>
  );
}
