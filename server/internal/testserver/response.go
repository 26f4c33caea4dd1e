package testserver

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/apperror"
	"corbel/server/internal/httpapi"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := httpapi.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	tb testing.TB
}

// Decode requires a 2xx status and returns the JSON body as a T.
func Decode[T any](response *Response) T {
	response.tb.Helper()
	require.Less(response.tb, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
	var decoded T
	require.NoError(response.tb, json.Unmarshal(response.Body, &decoded))
	return decoded
}

// RequireStatus fails the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.tb.Helper()
	require.Equal(r.tb, expected, r.Status, "response body: %.2000s", r.Body)
	return r
}

// RequireProblem fails the test unless the response is a problem with the expected status and code.
func (r *Response) RequireProblem(expectedStatus int, expectedCode string) api.ProblemDetails {
	r.tb.Helper()
	r.RequireStatus(expectedStatus)
	var problem api.ProblemDetails
	require.NoError(r.tb, json.Unmarshal(r.Body, &problem))
	require.Equal(r.tb, expectedCode, problem.Code, "detail: %s", problem.Detail)
	return problem
}

// RequireFieldError fails the test unless the response rejects expectedField, and returns the message.
func (r *Response) RequireFieldError(expectedField string) string {
	r.tb.Helper()
	problem := r.RequireProblem(http.StatusUnprocessableEntity, apperror.CodeValidationFailed)
	for _, fieldError := range problem.Errors {
		if fieldError.Field == expectedField {
			return fieldError.Message
		}
	}
	r.tb.Fatalf("no error on field %q in %s", expectedField, r.Body)
	return ""
}

// checkContract skips benchmarks, which would otherwise time the validation.
func (r *Response) checkContract(request *http.Request) {
	if _, isBenchmark := r.tb.(*testing.B); isBenchmark {
		return
	}
	router, err := loadContractRouter()
	require.NoError(r.tb, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		assert.Equal(r.tb, http.StatusNotFound, r.Status, "%s %s is not in the contract", request.Method, request.URL.Path)
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !json.Valid(r.Body)},
	}
	err = openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(r.Body))
	if err != nil {
		r.tb.Errorf("response to %s %s violates the contract: %.1000s", request.Method, request.URL.Path, err)
	}
}
