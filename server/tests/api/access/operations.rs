//! The operations of the OpenAPI document, and well-formed requests for them.

use reqwest::{Method, RequestBuilder};
use serde_json::{Map, Value, json};
use uuid::Uuid;

use crate::{
    chat::support::create_chat,
    membership::support::purchase_plan,
    support::{ApiClient, TestServer, TestUser},
};

pub struct Operation {
    /// Such as `GET /posts/{post_id}`.
    pub name: String,
    method: Method,
    path_template: String,
    pub is_public: bool,
    pub path_parameters: Vec<String>,
    query_parameters: Vec<String>,
    required_query_parameters: Vec<String>,
    pub body_fields: Vec<String>,
}

/// A well-formed value for every parameter and field name. The ids are of `owner`'s resources.
#[derive(Clone)]
pub struct Sample {
    pub owner: TestUser,
    values: Value,
}

pub fn list_operations() -> Vec<Operation> {
    let document = serde_json::to_value(tonaseki::http::build_openapi()).unwrap();
    let mut operations = Vec::new();
    for (path, methods) in document["paths"].as_object().unwrap() {
        for (method, operation) in methods.as_object().unwrap() {
            let method: Method = method.to_uppercase().parse().unwrap();
            let list_parameters = |is_selected: fn(&Value) -> bool| -> Vec<String> {
                let parameters = operation["parameters"].as_array().into_iter().flatten();
                parameters
                    .filter(|parameter| is_selected(parameter))
                    .map(|parameter| get_text(&parameter["name"]))
                    .collect()
            };
            operations.push(Operation {
                name: format!("{method} {path}"),
                method,
                path_template: path.clone(),
                is_public: operation["security"] == json!([{}]),
                path_parameters: list_parameters(|parameter| parameter["in"] == "path"),
                query_parameters: list_parameters(|parameter| parameter["in"] == "query"),
                required_query_parameters: list_parameters(|parameter| {
                    parameter["in"] == "query" && parameter["required"] == true
                }),
                body_fields: list_fields(
                    &document,
                    &operation["requestBody"]["content"]["application/json"]["schema"],
                ),
            });
        }
    }
    operations
}

fn list_fields(document: &Value, schema: &Value) -> Vec<String> {
    if let Some(reference) = schema["$ref"].as_str() {
        return list_fields(document, document.pointer(&reference[1..]).unwrap());
    }
    let own_fields = schema["properties"]
        .as_object()
        .into_iter()
        .flat_map(Map::keys)
        .cloned();
    let flattened_fields = schema["allOf"]
        .as_array()
        .into_iter()
        .flatten()
        .flat_map(|part| list_fields(document, part));
    own_fields.chain(flattened_fields).collect()
}

fn get_text(value: &Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}

impl Operation {
    pub fn list_input_names(&self) -> impl Iterator<Item = &String> {
        self.query_parameters.iter().chain(&self.body_fields)
    }

    /// The owner's request, with one query parameter or body field set to `value`.
    pub fn build_request_with(
        &self,
        sample: &Sample,
        name: &String,
        value: Value,
    ) -> RequestBuilder {
        let request = self.build_request(&sample.owner, &sample.with_value(name, value.clone()));
        let is_optional_parameter =
            self.query_parameters.contains(name) && !self.required_query_parameters.contains(name);
        if is_optional_parameter {
            request.query(&[(name, value)])
        } else {
            request
        }
    }

    /// Leaves out the fields and parameters that `sample` has no value for.
    pub fn build_request(&self, client: &ApiClient, sample: &Sample) -> RequestBuilder {
        let mut path = self.path_template.clone();
        for name in &self.path_parameters {
            let value = sample
                .values
                .get(name)
                .map_or(Uuid::nil().to_string(), get_text);
            path = path.replace(&format!("{{{name}}}"), &value);
        }
        let select_values = |names: &[String]| -> Map<String, Value> {
            names
                .iter()
                .filter_map(|name| Some((name.clone(), sample.values.get(name)?.clone())))
                .collect()
        };
        let request = client
            .build_request(self.method.clone(), &path)
            .query(&select_values(&self.required_query_parameters));
        if self.body_fields.is_empty() {
            request
        } else {
            request.json(&select_values(&self.body_fields))
        }
    }
}

impl Sample {
    pub async fn create(server: &TestServer) -> Self {
        let chat = create_chat(server).await;
        let (owner, partner) = (chat.opener, chat.recipient);
        purchase_plan(&owner, "m1").await;
        let create_resource = async |user: &TestUser, path: &str, body: Value| -> String {
            get_text(&user.post(path, body).await.expect_success()["id"])
        };
        let game = json!({"date": "2027-04-17", "venue": "甲子園", "capacity": 1, "conditions": [], "note": "募集"});
        let recruitment_id = create_resource(&owner, "/recruitments", game.clone()).await;
        let post_id = create_resource(&owner, "/posts", json!({"body": "投稿"})).await;
        let values = json!({
            "application_id": create_resource(&partner, &format!("/recruitments/{recruitment_id}/applications"), Value::Null).await,
            "comment_id": create_resource(&owner, &format!("/posts/{post_id}/comments"), json!({"body": "返信"})).await,
            "plan_id": create_resource(&owner, "/attendance-plans", json!({"date": "2027-04-20", "venue": "甲子園"})).await,
            "conversation_id": chat.id, "post_id": post_id, "recruitment_id": recruitment_id,
            "user_id": partner.id, "target_id": partner.id, "target_type": "user", "reason": "spam",
            "client_id": Uuid::new_v4(), "body": "本文", "expected_cost": 3, "sequence_number": 0,
            "date": "2027-04-18", "from": "2027-04-01", "to": "2027-04-30", "venue": "甲子園",
            "capacity": 1, "conditions": [], "note": "メモ", "meeting_note": "メモ", "role": "posted",
            "email": owner.email, "code": "012345", "password": "a new password", "is_adult_confirmed": true,
            "nickname": "みお", "gender": "female", "prefecture_code": 13, "birth_year": 2000, "club_id": 2,
            "fan_level": "beginner", "token": "device-token", "platform": "ios", "document": "terms",
            "notification_type": "like", "is_enabled": true, "purchase_token": "token",
        });
        Self { owner, values }
    }

    pub fn with_value(&self, name: &str, value: Value) -> Self {
        let mut sample = self.clone();
        sample.values[name] = value;
        sample
    }
}
