import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { POST_KINDS } from '@sulear/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../../components/form/Select';
import { Button } from '../../../components/ui/Button';
import { CapsuleBar } from '../../../components/ui/CapsuleBar';
import { Column } from '../../../components/ui/Column';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { useCountryOptions } from '../../places';
import { refreshCommunity, useFeed, useFeedFilter } from '../store';
import { HiddenWriting } from './HiddenWriting';
import { PagedList } from './PagedList';
import { PostCard } from './PostCard';

const FILTERS = ['all', ...POST_KINDS] as const;

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind = 'all', country = '' } = useFeedFilter();
  const countries = [{ value: '', label: t('community.allCountries') }, ...useCountryOptions()];
  useFocusEffect(refreshCommunity);

  return (
    <Screen title={t('community.title')}>
      <PagedList
        pages={useFeed()}
        header={
          <Column gap="s">
            <CapsuleBar
              items={FILTERS.map(key => ({ key, label: t(`community.filters.${key}`) }))}
              selected={kind}
              onSelect={key => useFeedFilter.setState({ kind: key === 'all' ? undefined : key })}
            />
            <Select
              label={t('community.country')}
              options={countries}
              value={country}
              onChange={code => useFeedFilter.setState({ country: code })}
            />
            <Button
              small
              icon="pencil-outline"
              label={t('community.newPost')}
              onPress={() => navigation.navigate('NewPost')}
            />
            <HiddenWriting />
          </Column>
        }
        empty={<EmptyState icon="forum-outline" message={t('community.empty')} />}
        renderItem={post => <PostCard post={post} />}
      />
    </Screen>
  );
}
