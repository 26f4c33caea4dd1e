package masterdata

import (
	"slices"

	"corbel/server/internal/contact"
	"corbel/server/internal/plaintext"
)

// noRolesWord marks a contact without roles, since an empty cell selects the default role.
const noRolesWord = "none"

// roleFlag is the value of a column such as "Customer".
type roleFlag struct{ hasRole, isProspect bool }

// roleFlagByWord extends yes and no with Dolibarr's codes: 2 is a prospect, 3 also a customer.
var roleFlagByWord = func() map[string]roleFlag {
	flagByWord := map[string]roleFlag{"2": {isProspect: true}, "3": {hasRole: true, isProspect: true}}
	for word, hasRole := range booleanByWord {
		flagByWord[word] = roleFlag{hasRole: hasRole}
	}
	return flagByWord
}()

func (r *contactRow) addRole(role contact.Role) {
	if role != "" && !slices.Contains(r.Roles, role) {
		r.Roles = append(r.Roles, role)
	}
}

func parseRoles(row *contactRow, input cell) error {
	row.Roles = []contact.Role{}
	for _, word := range plaintext.RemoveEmpty(roleSeparatorPattern.Split(input.text, -1)...) {
		role, err := parseChoice(cell{text: word, header: input.header}, roleByWord, "customer, supplier or prospect")
		if err != nil {
			return err
		}
		row.addRole(role)
	}
	return nil
}

func buildRoleFlagField(key, label, aliases string, role contact.Role) field[*contactRow] {
	return field[*contactRow]{key: key, label: label, aliases: aliases, parse: func(row *contactRow, input cell) error {
		flag, err := parseChoice(input, roleFlagByWord, "yes or no")
		if flag.hasRole {
			row.addRole(role)
		} else {
			row.Roles = slices.DeleteFunc(row.Roles, func(other contact.Role) bool { return other == role })
		}
		if flag.isProspect {
			row.addRole(contact.RoleProspect)
		}
		return err
	}}
}
