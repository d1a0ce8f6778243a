package httpapi

import (
	"bytes"
	"context"
	"mime/multipart"

	"hallway/backend/api"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/splitwise"
	"hallway/backend/internal/spreadsheet"
)

// PreviewImport handles POST /homes/{homeId}/imports/preview.
func (h *Handlers) PreviewImport(ctx context.Context, request api.PreviewImportRequestObject) (api.PreviewImportResponseObject, error) {
	input, err := readImportRequest(request.Body)
	if err != nil {
		return nil, err
	}
	report, err := h.Spreadsheets.PreviewImport(ctx, getActor(ctx, request.HomeID), input)
	if err != nil {
		return nil, err
	}
	return api.PreviewImport200JSONResponse(*report), nil
}

// ImportExpenses handles POST /homes/{homeId}/imports.
func (h *Handlers) ImportExpenses(ctx context.Context, request api.ImportExpensesRequestObject) (api.ImportExpensesResponseObject, error) {
	input, err := readImportRequest(request.Body)
	if err != nil {
		return nil, err
	}
	report, err := h.Spreadsheets.Import(ctx, getActor(ctx, request.HomeID), input)
	if err != nil {
		return nil, err
	}
	return api.ImportExpenses200JSONResponse(*report), nil
}

// ExportExpenses handles GET /homes/{homeId}/export.csv.
func (h *Handlers) ExportExpenses(ctx context.Context, request api.ExportExpensesRequestObject) (api.ExportExpensesResponseObject, error) {
	content, err := h.Spreadsheets.Export(ctx, request.HomeID, getUserID(ctx))
	return api.ExportExpenses200TextCsvResponse{
		Body:    bytes.NewReader(content),
		Headers: api.ExportExpenses200ResponseHeaders{ContentDisposition: `attachment; filename="hallway-expenses.csv"`},
	}, err
}

func readImportRequest(reader *multipart.Reader) (spreadsheet.ImportRequest, error) {
	form, err := readUpload(reader, spreadsheet.MaxFileBytes)
	if err != nil {
		return spreadsheet.ImportRequest{}, err
	}
	request := spreadsheet.ImportRequest{Content: form.content, MemberIDs: form.getField("memberIds")}
	if order := form.getField("dateOrder"); order != nil {
		if !api.ImportUploadDateOrder(*order).Valid() {
			return request, domain.NewFieldError("dateOrder", "dateOrder must be dayFirst or monthFirst")
		}
		request.DateOrder = splitwise.DateOrder(*order)
	}
	return request, nil
}
