import logging

from dayleaf.log_redaction import configure_log_redaction


def test_access_log_omits_the_query_string():
    configure_log_redaction()
    record = logging.makeLogRecord(
        {
            "msg": '%s - "%s %s HTTP/%s" %d',
            "args": ("client:1", "GET", "/weather?lat=52.52&lon=13.4", "1.1", 200),
        }
    )

    assert logging.getLogger("uvicorn.access").filter(record)
    assert record.getMessage() == 'client:1 - "GET /weather HTTP/1.1" 200'
