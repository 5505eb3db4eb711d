import { StyleSheet, View } from 'react-native';
import {
  type IconName,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  SegmentedPicker,
  type SegmentOption,
} from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useSettings } from '../../../hooks/useSettings';

const DISTANCE_OPTIONS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'miles' },
] as const;

const HEIGHT_OPTIONS = [
  { value: 'm', label: 'metres' },
  { value: 'ft', label: 'feet' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

type ChoiceRowProps<Value> = {
  title: string;
  icon: IconName;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

function ChoiceRow<Value>({ title, icon, ...pickerProps }: ChoiceRowProps<Value>) {
  const isStacked = useIsLargeText();
  const inlineStyle = pickerProps.options.length > 2 ? styles.widePicker : styles.picker;
  const picker = (
    <SegmentedPicker
      accessibilityLabel={title}
      style={isStacked ? styles.stackedPicker : inlineStyle}
      {...pickerProps}
    />
  );
  return (
    <View>
      <ListRow title={title} leading={<IconTile icon={icon} />} trailing={!isStacked && picker} />
      {isStacked && picker}
    </View>
  );
}

export function DisplaySection() {
  const { settings, changeSettings } = useSettings();
  return (
    <Section title="Display">
      <ListGroup>
        <ChoiceRow
          title="Distance"
          icon="walk"
          options={DISTANCE_OPTIONS}
          value={settings.distanceUnit}
          onChange={(distanceUnit) => changeSettings({ distanceUnit })}
        />
        <ChoiceRow
          title="Height"
          icon="trending-up"
          options={HEIGHT_OPTIONS}
          value={settings.heightUnit}
          onChange={(heightUnit) => changeSettings({ heightUnit })}
        />
        <ChoiceRow
          title="Theme"
          icon="contrast"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => changeSettings({ theme })}
        />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  picker: { width: 148 },
  widePicker: { width: 184 },
  stackedPicker: { paddingBottom: 12 },
});
