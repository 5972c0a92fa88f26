/** The shop's objects, a statement each. The catalog is read from these, and the SQLite tables are made from it. */
export const SHOP_SCHEMA = [
  'CREATE SCHEMA retail',
  'CREATE SCHEMA ops',

  `CREATE TABLE dbo.Categories (
    CategoryId int IDENTITY PRIMARY KEY,
    Name nvarchar(60) NOT NULL UNIQUE,
    ParentId int NULL REFERENCES dbo.Categories
  )`,

  `CREATE TABLE dbo.Products (
    ProductId int IDENTITY PRIMARY KEY,
    Name nvarchar(100) NOT NULL,
    Sku varchar(12) NOT NULL UNIQUE,
    CategoryId int NOT NULL REFERENCES dbo.Categories,
    Price decimal(10, 2) NOT NULL,
    IsActive bit NOT NULL DEFAULT 1,
    Photo varbinary(max) NULL,
    Version rowversion
  )`,

  `CREATE TABLE dbo.Customers (
    CustomerId int IDENTITY PRIMARY KEY,
    Name nvarchar(100) NOT NULL,
    City nvarchar(60) NULL,
    Country char(2) NOT NULL DEFAULT 'NL',
    Email varchar(120) NULL,
    CreditLimit money NOT NULL DEFAULT 1000,
    Notes nvarchar(max) NULL,
    CreatedAt datetime2(0) NOT NULL DEFAULT SYSUTCDATETIME()
  )`,

  `CREATE TABLE retail.Stores (
    StoreId int IDENTITY PRIMARY KEY,
    Name nvarchar(60) NOT NULL,
    City nvarchar(60) NOT NULL,
    OpensAt time(0) NOT NULL DEFAULT '08:00',
    Location geography NULL,
    DeliveryArea geography NULL
  )`,

  `CREATE TABLE retail.FloorZones (
    ZoneId int IDENTITY PRIMARY KEY,
    StoreId int NOT NULL REFERENCES retail.Stores,
    Name nvarchar(60) NOT NULL,
    Shape geometry NULL
  )`,

  `CREATE TABLE retail.Stock (
    StoreId int REFERENCES retail.Stores,
    ProductId int REFERENCES dbo.Products,
    Quantity int NOT NULL DEFAULT 0,
    PRIMARY KEY (StoreId, ProductId)
  )`,

  `CREATE TABLE dbo.Orders (
    OrderId int IDENTITY PRIMARY KEY,
    CustomerId int NOT NULL REFERENCES dbo.Customers,
    StoreId int NULL REFERENCES retail.Stores,
    OrderDate date NOT NULL DEFAULT GETDATE(),
    Status varchar(12) NOT NULL DEFAULT 'New',
    ShippedAt datetime2(0) NULL,
    Total decimal(12, 2) NOT NULL DEFAULT 0
  )`,

  `CREATE TABLE dbo.OrderLines (
    OrderId int REFERENCES dbo.Orders ON DELETE CASCADE,
    LineNumber smallint,
    ProductId int NOT NULL REFERENCES dbo.Products,
    Quantity int NOT NULL DEFAULT 1,
    UnitPrice decimal(10, 2) NOT NULL,
    LineTotal AS Quantity * UnitPrice,
    PRIMARY KEY (OrderId, LineNumber)
  )`,

  `CREATE TABLE dbo.Refunds (
    RefundId int IDENTITY PRIMARY KEY,
    OrderId int NOT NULL,
    LineNumber smallint NOT NULL,
    Reason nvarchar(100) NOT NULL,
    Amount decimal(10, 2) NOT NULL,
    FOREIGN KEY (OrderId, LineNumber) REFERENCES dbo.OrderLines
  )`,

  `CREATE TABLE ops.EventLog (
    LoggedAt datetime NOT NULL DEFAULT GETDATE(),
    Level varchar(10) NOT NULL,
    Message nvarchar(400) NOT NULL
  )`,

  `CREATE VIEW dbo.CustomerContacts AS
  SELECT CustomerId, Name, City, Email
  FROM dbo.Customers`,

  `CREATE VIEW dbo.MonthlySales AS
  SELECT DATEFROMPARTS(YEAR(OrderDate), MONTH(OrderDate), 1) AS Month, COUNT(*) AS Orders, SUM(Total) AS Revenue
  FROM dbo.Orders
  WHERE Status <> 'Cancelled'
  GROUP BY DATEFROMPARTS(YEAR(OrderDate), MONTH(OrderDate), 1)`,

  `CREATE PROCEDURE dbo.GetCustomerOrders
    @CustomerId int,
    @Since date = NULL,
    @Total decimal(12, 2) = NULL OUTPUT
  AS
  BEGIN
    SET NOCOUNT ON;

    IF NOT EXISTS (SELECT 1 FROM dbo.Customers WHERE CustomerId = @CustomerId)
    BEGIN
      RAISERROR('There is no customer %d.', 16, 1, @CustomerId);
      RETURN 1;
    END;

    SELECT OrderId, OrderDate, Status, Total
    FROM dbo.Orders
    WHERE CustomerId = @CustomerId AND (@Since IS NULL OR OrderDate >= @Since)
    ORDER BY OrderId DESC;

    SELECT @Total = ISNULL(SUM(Total), 0)
    FROM dbo.Orders
    WHERE CustomerId = @CustomerId AND (@Since IS NULL OR OrderDate >= @Since);

    RETURN 0;
  END`,

  `CREATE FUNCTION dbo.PriceWithTax (@Price decimal(10, 2), @RatePercent decimal(4, 1))
  RETURNS decimal(12, 2)
  AS
  BEGIN
    RETURN @Price * (1 + @RatePercent / 100);
  END`,

  `CREATE FUNCTION dbo.TopProducts (@Count int)
  RETURNS TABLE
  AS
  RETURN
    SELECT TOP (@Count) p.Name, SUM(l.Quantity) AS Units, SUM(l.LineTotal) AS Revenue
    FROM dbo.OrderLines AS l
    JOIN dbo.Products AS p ON p.ProductId = l.ProductId
    GROUP BY p.Name
    ORDER BY Revenue DESC`,
];
