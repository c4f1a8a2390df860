from flask_smorest.fields import Upload
from marshmallow import Schema, fields, validate

MAX_URL_LENGTH = 2000


class ImageUploadSchema(Schema):
    file = Upload(required=True)


class ImageUrlSchema(Schema):
    url = fields.String(required=True, validate=validate.Length(1, MAX_URL_LENGTH))


class StoredImageSchema(Schema):
    storage_key = fields.UUID(required=True, data_key="storageKey")
    width = fields.Integer(required=True)
    height = fields.Integer(required=True)
