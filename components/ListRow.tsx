import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, space } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** A string is set as a caption; anything else is shown as it is. */
  detail?: ReactNode;
  icon?: LucideIcon;
  /** A badge or a figure at the right. It is part of the row, so never a control. */
  trailing?: ReactNode;
  /** A control of its own beside the row, such as an `IconButton`. It takes the chevron's place. */
  action?: ReactNode;
  onPress?(): void;
  /** Set it to false for a row that acts in place and opens nothing. */
  chevron?: boolean;
  /** Disables the row, and says why in place of its detail. */
  disabledReason?: string;
  danger?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
}

export function ListRow(props: Props) {
  const { title, trailing, action, onPress, disabledReason, danger, checked } = props;
  const isCheckbox = checked !== undefined;
  const { chevron = !action && !isCheckbox, icon = isCheckbox && (checked ? SquareCheck : Square) } = props;
  const styles = useStyles();
  const disabled = !!disabledReason;
  const detail = disabledReason || props.detail;
  const signal = disabled ? 'inkMuted' : danger ? 'fail' : undefined;
  const body = [styles.body, !!action && styles.beforeAction];

  const content = (
    <>
      {icon && <Icon icon={icon} color={signal ?? 'accent'} size={22} />}
      <View style={styles.words}>
        <Text variant="strong" color={signal}>
          {title}
        </Text>
        {detail && typeof detail === 'string' ? (
          <Text variant="caption" color="inkMuted">
            {detail}
          </Text>
        ) : (
          detail || null
        )}
      </View>
      {trailing}
      {onPress && chevron && !disabled && <Icon icon={ChevronRight} size={18} />}
    </>
  );

  return (
    <View style={[styles.row, checked && styles.checked]}>
      {onPress ? (
        <Touchable
          role={isCheckbox ? 'checkbox' : 'button'}
          aria-checked={checked}
          disabled={disabled}
          onPress={() => onPress()}
          style={body}
        >
          {content}
        </Touchable>
      ) : (
        <View style={body}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  checked: { backgroundColor: colors.accentTint },
  body: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  beforeAction: { paddingRight: space.xs },
  words: { flex: 1 },
}));
