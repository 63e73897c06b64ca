"""The API's single error format, and the handlers that produce it."""

from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from ahi_viene.schemas import ApiModel


class ErrorBody(ApiModel):
    code: str
    message: str
    retry_after_seconds: int | None = None


class ApiError(HTTPException):
    """A refusal with a stable `code`, from which the app chooses the rider's text."""

    def __init__(
        self, status_code: int, code: str, message: str, retry_after_seconds: int | None = None
    ) -> None:
        headers = {} if retry_after_seconds is None else {"Retry-After": str(retry_after_seconds)}
        super().__init__(status_code, message, headers)
        self.body = ErrorBody(code=code, message=message, retry_after_seconds=retry_after_seconds)

    def to_response(self) -> Response:
        return _create_response(self, self.body)


def _create_response(error: HTTPException, body: ErrorBody) -> Response:
    return Response(body.model_dump_json(), error.status_code, error.headers, "application/json")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return error.to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        code = HTTPStatus(error.status_code).name.lower()
        return _create_response(error, ErrorBody(code=code, message=error.detail))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        message = "; ".join(
            f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}" for problem in error.errors()
        )
        return ApiError(422, "validation_error", message).to_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        return ApiError(500, "internal_error", "The request failed on the server.").to_response()
