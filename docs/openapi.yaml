openapi: 3.1.0
info:
  title: Portico integration API
  version: '1'
  description: >
    Reads an organisation's records incrementally and manages its employees. Later releases may add
    fields and enum values to version 1; they remove and rename none. See integrations.md.
servers:
  - url: /api/v1
security:
  - apiKey: []
paths:
  /attendance:
    get:
      summary: List attendance changed after the cursor
      security: [{apiKey: ['attendance:read']}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Records in the order of their last change.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
                properties:
                  items: {items: {$ref: '#/components/schemas/AttendanceRecord'}}
        default: {$ref: '#/components/responses/Error'}
  /leave:
    get:
      summary: List leave changed after the cursor
      security: [{apiKey: ['leave:read']}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Records in the order of their last change.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
                properties:
                  items: {items: {$ref: '#/components/schemas/LeaveRequest'}}
        default: {$ref: '#/components/responses/Error'}
  /activities:
    get:
      summary: List activities changed after the cursor
      security: [{apiKey: ['activities:read']}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Records in the order of their last change.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
                properties:
                  items: {items: {$ref: '#/components/schemas/Activity'}}
        default: {$ref: '#/components/responses/Error'}
  /visits:
    get:
      summary: List visits changed after the cursor
      security: [{apiKey: ['visits:read']}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Records in the order of their last change.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
                properties:
                  items: {items: {$ref: '#/components/schemas/Visit'}}
        default: {$ref: '#/components/responses/Error'}
  /gate-events:
    get:
      summary: List gate events changed after the cursor
      security: [{apiKey: ['gate-events:read']}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Records in the order of their last change.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
                properties:
                  items: {items: {$ref: '#/components/schemas/GateEvent'}}
        default: {$ref: '#/components/responses/Error'}
  /employees:
    get:
      summary: List employees changed after the cursor
      security: [{apiKey: ['employees:read']}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Records in the order of their last change.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Page'
                properties:
                  items: {items: {$ref: '#/components/schemas/Employee'}}
        default: {$ref: '#/components/responses/Error'}
    post:
      summary: Create an employee
      description: >
        Emails an invitation with the employee role. The person appears in the list once they
        accept. A repeated request answers 409 ALREADY_INVITED or ALREADY_MEMBER.
      security: [{apiKey: ['employees:write']}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmployeeChanges'
              required: [email, name]
              properties:
                email: {type: string, format: email}
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema:
                type: object
                required: [invitationId, email]
                properties:
                  invitationId: {$ref: '#/components/schemas/Id'}
                  email: {type: string, format: email}
        default: {$ref: '#/components/responses/Error'}
  /invitations/{id}:
    delete:
      summary: Revoke an invitation that has not been accepted
      security: [{apiKey: ['employees:write']}]
      parameters: [$ref: '#/components/parameters/Id']
      responses:
        '204': {description: Revoked.}
        default: {$ref: '#/components/responses/Error'}
  /employees/{id}:
    patch:
      summary: Change the given fields of an employee
      security: [{apiKey: ['employees:write']}]
      parameters: [$ref: '#/components/parameters/Id']
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EmployeeChanges'}
      responses:
        '200':
          description: The employee.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Employee'}
        default: {$ref: '#/components/responses/Error'}
  /employees/{id}/deactivate:
    post:
      summary: End an employee's sessions and delete their face template
      security: [{apiKey: ['employees:write']}]
      parameters: [$ref: '#/components/parameters/Id']
      responses:
        '200':
          description: The employee.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Employee'}
        default: {$ref: '#/components/responses/Error'}
  /employees/{id}/reactivate:
    post:
      summary: Restore an employee's access
      description: Answers 403 for an employee who has the admin role.
      security: [{apiKey: ['employees:write']}]
      parameters: [$ref: '#/components/parameters/Id']
      responses:
        '200':
          description: The employee.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Employee'}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    apiKey: {type: http, scheme: bearer}
  parameters:
    Id: {name: id, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous reply. Omit it to start from the beginning.
      schema: {type: string}
    Limit: {name: limit, in: query, schema: {type: integer, minimum: 1, maximum: 200, default: 30}}
  responses:
    Error:
      description: A refusal. 429 and 503 carry Retry-After.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    Id: {type: string, format: uuid}
    OptionalId: {type: [string, 'null'], format: uuid}
    Timestamp: {type: string, format: date-time}
    OptionalTimestamp: {type: [string, 'null'], format: date-time}
    Error:
      type: object
      required: [error]
      properties:
        error:
          type: object
          required: [code, message, details]
          properties:
            code: {type: string}
            message: {type: string}
            details: {type: object}
    Page:
      type: object
      required: [items, nextCursor, hasMore]
      properties:
        items: {type: array, items: {required: [updatedAt]}}
        nextCursor:
          type: [string, 'null']
          description: Store it for the next poll. Null only while there are no records.
        hasMore: {type: boolean}
    EmployeeChanges:
      type: object
      properties:
        name: {type: string, maxLength: 100}
        employeeNumber: {type: [string, 'null'], maxLength: 40}
        managerId: {$ref: '#/components/schemas/OptionalId'}
    AttendanceRecord:
      description: One person's day. The employee fields are null after their deletion. A day with no punch and no correction has no record.
      type: object
      required:
        [
          id,
          date,
          employeeId,
          employeeNumber,
          employeeName,
          siteId,
          siteName,
          inAt,
          outAt,
          workedMinutes,
          status,
          source,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        date: {type: string, format: date}
        employeeId: {$ref: '#/components/schemas/OptionalId'}
        employeeNumber: {type: [string, 'null']}
        employeeName: {type: [string, 'null']}
        siteId: {$ref: '#/components/schemas/Id'}
        siteName: {type: string}
        inAt: {$ref: '#/components/schemas/OptionalTimestamp'}
        outAt: {$ref: '#/components/schemas/OptionalTimestamp'}
        workedMinutes: {type: [integer, 'null']}
        status: {enum: [present, partial, absent]}
        source: {enum: [face, regularised]}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    LeaveRequest:
      description: A leave request. The reason is never included.
      type: object
      required:
        [id, employeeId, employeeNumber, employeeName, leaveType, from, to, halfDay, days, status]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        employeeId: {$ref: '#/components/schemas/OptionalId'}
        employeeNumber: {type: [string, 'null']}
        employeeName: {type: [string, 'null']}
        leaveType: {type: string}
        from: {type: string, format: date}
        to: {type: string, format: date}
        halfDay: {type: boolean}
        days: {type: number}
        status: {enum: [pending, approved, rejected, cancelled]}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    Activity:
      description: An activity, without its photo.
      type: object
      required:
        [
          id,
          at,
          employeeId,
          employeeNumber,
          employeeName,
          siteId,
          siteName,
          title,
          note,
          lat,
          lng,
          recordedOfflineAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        at: {$ref: '#/components/schemas/Timestamp'}
        employeeId: {$ref: '#/components/schemas/OptionalId'}
        employeeNumber: {type: [string, 'null']}
        employeeName: {type: [string, 'null']}
        siteId: {$ref: '#/components/schemas/Id'}
        siteName: {type: string}
        title: {type: string}
        note: {type: [string, 'null']}
        lat: {type: number}
        lng: {type: number}
        recordedOfflineAt: {$ref: '#/components/schemas/OptionalTimestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    Visit:
      description: A visit. A person's fields are null after their deletion.
      type: object
      required:
        [
          id,
          visitorId,
          visitorName,
          visitorCompany,
          hostId,
          hostName,
          siteId,
          siteName,
          start,
          end,
          purpose,
          status,
          checkedInAt,
          checkedOutAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        visitorId: {$ref: '#/components/schemas/OptionalId'}
        visitorName: {type: [string, 'null']}
        visitorCompany: {type: [string, 'null']}
        hostId: {$ref: '#/components/schemas/OptionalId'}
        hostName: {type: [string, 'null']}
        siteId: {$ref: '#/components/schemas/Id'}
        siteName: {type: string}
        start: {$ref: '#/components/schemas/Timestamp'}
        end: {$ref: '#/components/schemas/Timestamp'}
        purpose: {type: [string, 'null']}
        status: {enum: [pending, approved, rejected, cancelled, checked_in, completed, expired]}
        checkedInAt: {$ref: '#/components/schemas/OptionalTimestamp'}
        checkedOutAt: {$ref: '#/components/schemas/OptionalTimestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    GateEvent:
      description: One check at a gate. visitId is null for an unreadable QR code.
      type: object
      required:
        [
          id,
          at,
          siteId,
          siteName,
          kioskName,
          visitId,
          visitorId,
          visitorName,
          result,
          reason,
          tempC,
          temperatureSource,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        at: {$ref: '#/components/schemas/Timestamp'}
        siteId: {$ref: '#/components/schemas/Id'}
        siteName: {type: string}
        kioskName: {type: [string, 'null']}
        visitId: {$ref: '#/components/schemas/OptionalId'}
        visitorId: {$ref: '#/components/schemas/OptionalId'}
        visitorName: {type: [string, 'null']}
        result: {enum: [allowed, denied]}
        reason: {type: [string, 'null']}
        tempC: {type: [number, 'null']}
        temperatureSource: {enum: [bluetooth, manual, null]}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
    Employee:
      description: A person who has accepted their invitation.
      type: object
      required: [id, name, email, roles, employeeNumber, managerId, managerEmail, active]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        email: {type: string, format: email}
        roles: {type: array, items: {enum: [employee, approver, admin]}}
        employeeNumber: {type: [string, 'null']}
        managerId: {$ref: '#/components/schemas/OptionalId'}
        managerEmail: {type: [string, 'null']}
        active: {type: boolean}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
