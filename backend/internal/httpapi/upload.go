package httpapi

import (
	"io"
	"mime/multipart"

	"hallway/backend/internal/domain"
)

// upload is a multipart form with one file.
type upload struct {
	content []byte
	fields  map[string][]string
}

// readUpload reads a form whose part named "file" holds at most maxFileBytes.
func readUpload(reader *multipart.Reader, maxFileBytes int64) (*upload, error) {
	// The whole body fits in this much memory, so the form never spills into temporary files.
	form, err := reader.ReadForm(maxUploadBytes)
	if err != nil {
		return nil, toInputError(err)
	}
	if len(form.File["file"]) != 1 {
		return nil, domain.NewFieldError("file", "the form needs exactly one file part named file")
	}
	header := form.File["file"][0]
	if header.Size > maxFileBytes {
		return nil, domain.NewError(domain.CodeTooLarge, "file has %d bytes; the limit is %d", header.Size, maxFileBytes)
	}
	file, err := header.Open()
	if err != nil {
		return nil, err
	}
	defer file.Close()
	content := make([]byte, header.Size)
	_, err = io.ReadFull(file, content)
	return &upload{content: content, fields: form.Value}, err
}

// getField returns nil if the form has no such field.
func (u *upload) getField(name string) *string {
	if values := u.fields[name]; len(values) > 0 {
		return &values[0]
	}
	return nil
}
