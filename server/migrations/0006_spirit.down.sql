DROP TABLE spirit_practices;
