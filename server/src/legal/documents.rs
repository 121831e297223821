use std::{collections::HashMap, sync::LazyLock};

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::TERMS_VERSION;
use crate::{auth::Language, config::Settings};

type Documents = HashMap<LegalDocumentName, LegalDocument>;

static JAPANESE: LazyLock<Documents> =
    LazyLock::new(|| parse_documents(include_str!("../../templates/legal/ja.json")));
static ENGLISH: LazyLock<Documents> =
    LazyLock::new(|| parse_documents(include_str!("../../templates/legal/en.json")));

#[derive(Clone, Copy, PartialEq, Eq, Hash, Deserialize, ToSchema)]
#[serde(rename_all = "kebab-case")]
pub enum LegalDocumentName {
    Terms,
    Privacy,
    Safety,
    Contact,
    AccountDeletion,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct LegalDocument {
    pub title: String,
    pub sections: Vec<LegalSection>,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct LegalSection {
    pub heading: String,
    pub paragraphs: Vec<String>,
}

fn parse_documents(json: &str) -> Documents {
    serde_json::from_str(json).expect("bundled legal documents are valid JSON")
}

/// The document with the operator's details filled in.
pub fn build_document(
    name: LegalDocumentName,
    language: Language,
    settings: &Settings,
) -> LegalDocument {
    let documents = match language {
        Language::Ja => &*JAPANESE,
        Language::En => &*ENGLISH,
    };
    let mut document = documents[&name].clone();
    for paragraph in document
        .sections
        .iter_mut()
        .flat_map(|section| &mut section.paragraphs)
    {
        *paragraph = paragraph
            .replace("{operator_name}", &settings.operator_name)
            .replace("{contact_email}", &settings.contact_email)
            .replace("{terms_version}", TERMS_VERSION);
    }
    document
}
