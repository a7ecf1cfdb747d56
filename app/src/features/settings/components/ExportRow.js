import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { downloadFile } from '../../../shared/api';
import {
  BottomSheet,
  Button,
  ListRow,
  Notice,
  RequestErrorNotice,
  Text,
} from '../../../shared/components';
import { selectPendingEntries } from '../../../shared/outbox';
import { useServices } from '../../../shared/services';

export function ExportRow() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const { downloads } = useServices();
  const hasUnsentChanges = useSelector(selectPendingEntries).length > 0;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [{ isLoading, archive, error }, setRequest] = useState({});

  function openSheet() {
    if (!isLoading) setRequest({});
    setIsSheetVisible(true);
  }

  async function prepareArchive() {
    const fileName = `malmun-${dayjs().format('YYYY-MM-DD')}.zip`;
    setRequest({ isLoading: true });
    const { uri, error: downloadError } = await dispatch(downloadFile('/me/export', fileName));
    setRequest({ archive: uri && { uri, fileName }, error: downloadError });
  }

  // The sheet stays open: iOS presents nothing from a modal that is closing.
  function shareArchive() {
    return downloads
      .shareArchive({ ...archive, title: t('export.title') })
      .catch(() => setRequest({ archive, error: { kind: 'refused' } }));
  }

  const footer = (
    <>
      <RequestErrorNotice error={error} />
      {archive ? (
        <Button icon="share-outline" label={t('export.share')} onPress={shareArchive} />
      ) : (
        <Button label={t('export.prepare')} isLoading={isLoading} onPress={prepareArchive} />
      )}
    </>
  );

  return (
    <>
      <ListRow icon="download-outline" title={t('export.title')} onPress={openSheet} />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('export.title')}
        footer={footer}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text>{t('export.description')}</Text>
        {hasUnsentChanges && <Notice tone="warning" message={t('export.unsent')} />}
        {isLoading && <Notice icon="hourglass-outline" message={t('export.preparing')} />}
        {archive && <Notice tone="primary" title={t('export.ready')} message={archive.fileName} />}
      </BottomSheet>
    </>
  );
}
