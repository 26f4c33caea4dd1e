import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  COUNTRY_OPTIONS,
  getCountryProfile,
} from '../../features/company/countries';
import { Row } from '../common';
import { FormSelectField, FormTextField } from '../forms';

/** Edits the address at the form path `name`. */
export const AddressFields = ({ name, includesCountry = true }) => {
  const country = useWatch({ name: `${name}.country` });
  return (
    <>
      <FormTextField
        name={`${name}.street`}
        label="Street and number"
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <Row gap="md" align="flex-start">
        <View style={styles.zip}>
          <FormTextField
            name={`${name}.zip`}
            label={getCountryProfile(country).zipLabel}
            kind="code"
            autoComplete="postal-code"
          />
        </View>
        <View style={styles.city}>
          <FormTextField
            name={`${name}.city`}
            label="City"
            autoCapitalize="words"
          />
        </View>
      </Row>
      {includesCountry && (
        <FormSelectField
          name={`${name}.country`}
          label="Country"
          options={COUNTRY_OPTIONS}
          searchable
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  zip: { flex: 2 },
  city: { flex: 3 },
});
