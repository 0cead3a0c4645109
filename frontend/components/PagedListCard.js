import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ListCard } from './Card';

const PAGE_SIZE = 20;

/** A ListCard that renders the first PAGE_SIZE items, and as many more each time the member asks. */
export function PagedListCard({ items, renderItem }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListCard>{items.slice(0, visibleCount).map(renderItem)}</ListCard>
      {items.length > visibleCount && (
        <Button
          variant="link"
          label={t('pagedList.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
