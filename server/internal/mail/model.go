package mail

import (
	netmail "net/mail"
	"time"

	"github.com/google/uuid"
)

// Message is a mail. HTML is an optional alternative to Text.
type Message struct {
	// Topic selects the completion callback, which receives ReferenceID.
	Topic       string
	ReferenceID uuid.UUID
	// ExpiresAt, if set, is the time after which the message is no longer worth delivering.
	ExpiresAt time.Time

	// SenderName replaces the display name of MAIL_FROM.
	SenderName  string
	Recipients  []string
	ReplyTo     string
	Subject     string
	Text        string
	HTML        string
	Attachments []Attachment
}

// Attachment is a file in a message. Name must be ASCII.
type Attachment struct {
	Name        string
	ContentType string
	Content     []byte
}

// Result is the final outcome of a message. FailureMessage is written for users.
type Result struct {
	MailID         uuid.UUID
	ReferenceID    uuid.UUID
	IsDelivered    bool
	FailureMessage string
}

// OutgoingMail is a pending message. The row is deleted when the message is delivered or abandoned.
type OutgoingMail struct {
	ID uuid.UUID `gorm:"type:uuid;primaryKey"`
	// CompanyID is the nil UUID for mail that belongs to no company.
	CompanyID        uuid.UUID `gorm:"type:uuid;not null"`
	Topic            string    `gorm:"not null"`
	ReferenceID      uuid.UUID `gorm:"type:uuid;not null"`
	EncryptedMessage []byte    `gorm:"not null"`
	AttemptCount     int       `gorm:"not null"`
	NextAttemptAt    time.Time `gorm:"not null;index"`
	CreatedAt        time.Time `gorm:"not null"`
}

// IsValidAddress reports whether text is exactly one e-mail address, without a display name.
func IsValidAddress(text string) bool {
	parsed, err := netmail.ParseAddress(text)
	return err == nil && parsed.Address == text
}
