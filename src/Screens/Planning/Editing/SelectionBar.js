import { useTranslation } from '../../../Context/Language.js';
import { ActionBar, BarButton } from './ActionBar.js';

/** `actions` are `{ title, onPress }`, and apply to the `count` selected visits. */
export const SelectionBar = ({ count, actions, onClose }) => {
  const { t } = useTranslation();
  return (
    <ActionBar
      message={
        count > 0 ? t('board.selected', { count }) : t('board.selectHint')
      }
      onClose={onClose}
    >
      {actions.map(({ title, onPress }) => (
        <BarButton
          key={title}
          title={title}
          disabled={count === 0}
          onPress={onPress}
        />
      ))}
    </ActionBar>
  );
};
