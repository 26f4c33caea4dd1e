package database

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// textFormatOIDs are the types whose Go values reach pgx as text, through driver.Valuer. For the
// binary format, pgx would parse each of them again.
var textFormatOIDs = []uint32{pgtype.UUIDOID, pgtype.UUIDArrayOID, pgtype.NumericOID}

func registerCodecs(_ context.Context, conn *pgx.Conn) error {
	types := conn.TypeMap()
	types.RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	for _, oid := range textFormatOIDs {
		builtIn, _ := types.TypeForOID(oid)
		types.RegisterType(&pgtype.Type{Name: builtIn.Name, OID: oid, Codec: &pgtype.TextFormatOnlyCodec{Codec: builtIn.Codec}})
	}
	return nil
}
