// Package jsonstream writes JSON arrays that are too large to hold in memory.
package jsonstream

import (
	"encoding/json"
	"io"
)

// WriteArray writes the items that forEach visits, one on each line.
func WriteArray[T any](output io.Writer, forEach func(visit func(item T) error) error) error {
	if _, err := io.WriteString(output, "["); err != nil {
		return err
	}
	separator := "\n"
	err := forEach(func(item T) error {
		encoded, err := json.Marshal(item)
		if err != nil {
			return err
		}
		_, err = output.Write(append([]byte(separator), encoded...))
		separator = ",\n"
		return err
	})
	if err != nil {
		return err
	}
	_, err = io.WriteString(output, "\n]")
	return err
}
