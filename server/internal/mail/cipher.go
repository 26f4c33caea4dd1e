package mail

import (
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/rand"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"golang.org/x/crypto/chacha20poly1305"
)

// messageCipher encrypts pending messages, so that the database and its backups reveal no sign-in code.
type messageCipher struct {
	aead cipher.AEAD
}

func newMessageCipher(secret string) (messageCipher, error) {
	key, err := hkdf.Key(sha256.New, []byte(secret), nil, "outgoing mail", chacha20poly1305.KeySize)
	if err != nil {
		return messageCipher{}, fmt.Errorf("derive mail key: %w", err)
	}
	aead, err := chacha20poly1305.NewX(key)
	return messageCipher{aead: aead}, err
}

// encryptMessage returns the nonce followed by the ciphertext of the message's JSON.
func (c messageCipher) encryptMessage(message Message) ([]byte, error) {
	plaintext, err := json.Marshal(message)
	if err != nil {
		return nil, err
	}
	nonce := make([]byte, c.aead.NonceSize())
	if _, err := rand.Read(nonce); err != nil {
		return nil, err
	}
	return c.aead.Seal(nonce, nonce, plaintext, nil), nil
}

func (c messageCipher) decryptMessage(encrypted []byte) (message Message, err error) {
	nonce, ciphertext := encrypted[:c.aead.NonceSize()], encrypted[c.aead.NonceSize():]
	plaintext, err := c.aead.Open(nil, nonce, ciphertext, nil)
	if err != nil {
		return message, err
	}
	err = json.Unmarshal(plaintext, &message)
	return message, err
}
