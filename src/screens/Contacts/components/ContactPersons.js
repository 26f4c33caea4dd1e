import { ListCard, ListRow } from '../../../components/cards';
import { IconButton, Row, SectionHeader } from '../../../components/common';
import { ContactAvatar } from '../../../components/contacts/ContactAvatar';
import { useExternalLinks } from '../../../hooks/useExternalLinks';

const PersonRow = ({ person: { name, phone, email } }) => {
  const { dialPhone, composeEmail } = useExternalLinks();
  const [title = '', subtitle] = [name, phone, email].filter(Boolean);
  return (
    <ListRow
      thumbnail={<ContactAvatar name={title} />}
      title={title}
      subtitle={subtitle}
      trailing={
        <Row gap="xs">
          {Boolean(email) && (
            <IconButton
              icon="mail"
              color="brand"
              label={`E-mail ${title}`}
              onPress={() => composeEmail(email)}
            />
          )}
          {Boolean(phone) && (
            <IconButton
              icon="call"
              color="brand"
              label={`Call ${title}`}
              onPress={() => dialPhone(phone)}
            />
          )}
        </Row>
      }
    />
  );
};

export const ContactPersons = ({ persons }) =>
  persons.length > 0 && (
    <>
      <SectionHeader title="People" />
      <ListCard>
        {persons.map((person, index) => (
          <PersonRow key={index} person={person} />
        ))}
      </ListCard>
    </>
  );
