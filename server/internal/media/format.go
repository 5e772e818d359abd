package media

import (
	"bytes"
	"io"
	"slices"

	"tercet/internal/api"
	"tercet/internal/problem"
)

// fileFormat is an accepted format, recognized by the signature at an offset of the file.
type fileFormat struct {
	contentType     string
	extension       string
	signature       string
	signatureOffset int
	// alternativeType is another media type under which clients send the format.
	alternativeType string
	isVideo         bool
}

const signatureBytes = 12

var (
	jpegFormat = fileFormat{contentType: "image/jpeg", extension: ".jpg", signature: "\xff\xd8\xff", alternativeType: "image/jpg"}

	fileFormats = []fileFormat{
		jpegFormat,
		{contentType: "image/png", extension: ".png", signature: "\x89PNG"},
		{contentType: "video/quicktime", extension: ".mov", signature: "ftypqt", signatureOffset: 4, alternativeType: "video/mp4", isVideo: true},
		{contentType: "video/mp4", extension: ".mp4", signature: "ftyp", signatureOffset: 4, alternativeType: "video/quicktime", isVideo: true},
	}

	errCorrupt = problem.New(api.ProblemCodeMediaCorrupt, "file is truncated or damaged")
)

// checkFormat returns the format of file's bytes, which must agree with declaredType.
func checkFormat(file io.ReaderAt, declaredType string, isVideo bool) (fileFormat, error) {
	header := make([]byte, signatureBytes)
	if _, err := file.ReadAt(header, 0); err != nil {
		return fileFormat{}, errCorrupt
	}
	for _, format := range fileFormats {
		if format.isVideo != isVideo || !bytes.HasPrefix(header[format.signatureOffset:], []byte(format.signature)) {
			continue
		}
		if !slices.Contains([]string{"", "application/octet-stream", format.contentType, format.alternativeType}, declaredType) {
			return fileFormat{}, problem.New(api.ProblemCodeMediaTypeMismatch,
				"file is declared as %q but holds %s", declaredType, format.contentType)
		}
		return format, nil
	}
	return fileFormat{}, problem.New(api.ProblemCodeUnsupportedMediaType, "a photo must be a JPEG or PNG, and a video an MP4 or MOV")
}
