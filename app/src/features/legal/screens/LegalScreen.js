import dayjs from 'dayjs';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetLegalDocumentQuery } from '../../../shared/api';
import {
  Header,
  NavigationBar,
  RequestErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonText,
  Text,
} from '../../../shared/components';
import { useLanguage } from '../../../shared/i18n';
import { navigateBack } from '../../../shared/navigation';
import { createStyles } from '../../../shared/theme';

function LegalDocument({ title, effectiveDate, sections }) {
  const { t } = useTranslation('legal');
  const styles = useStyles();
  return (
    <>
      <Header
        overline={t('effectiveDate', { date: dayjs(effectiveDate).toDate() })}
        title={title}
      />
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <Text variant="subheading" role="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </>
  );
}

export function LegalScreen() {
  const uiLang = useLanguage();
  const { name } = useLocalSearchParams();
  const {
    data: legalDocument,
    error,
    isFetching,
    refetch,
  } = useGetLegalDocumentQuery({ name, lang: uiLang });

  function renderContent() {
    if (legalDocument) return <LegalDocument {...legalDocument} />;
    if (error) return <RequestErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
    return (
      <SkeletonGroup>
        <Skeleton width="70%" height={32} />
        <Skeleton width="40%" height={20} />
        <SkeletonText lineCount={5} />
        <Skeleton width="50%" height={20} />
        <SkeletonText lineCount={4} />
      </SkeletonGroup>
    );
  }

  return <Screen header={<NavigationBar onBack={navigateBack} />}>{renderContent()}</Screen>;
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm, marginTop: spacing.sm },
}));
