import logging


def test_access_log_omits_the_query_and_the_client_address(shared_app, caplog):
    caplog.set_level(logging.INFO, "uvicorn.access")
    arguments = ("127.0.0.1:5000", "GET", "/restaurants?q=nasi&lat=1.3", "1.1", 200)

    logging.getLogger("uvicorn.access").info('%s - "%s %s HTTP/%s" %d', *arguments)

    assert caplog.messages == ['- - "GET /restaurants HTTP/1.1" 200']
